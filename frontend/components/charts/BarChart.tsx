import { Rect } from 'react-native-svg';

import { createBarTicks } from '../../domain/chartScale';
import { useTheme } from '../../theme';
import { ChartFrame } from './ChartFrame';

const HEIGHT = 176;
const BAR_WIDTH_RATIO = 0.72;
const BAR_RADIUS = 5;
const MIN_BAR_HEIGHT = 4;
const UNSELECTED_OPACITY = 0.55;

interface BarChartProps {
  label: string;
  bars: { value: number; axisLabel: string }[];
  formatTick: (value: number) => string;
  selectedIndex: number;
  selectionText: string;
  onSelect: (index: number) => void;
}

export function BarChart({ bars, formatTick, ...frameProps }: BarChartProps) {
  const { colors } = useTheme();
  const ticks = createBarTicks(bars.map((bar) => bar.value));
  const getCentre = (index: number) => (index + 0.5) / bars.length;

  return (
    <ChartFrame
      {...frameProps}
      height={HEIGHT}
      itemCount={bars.length}
      xTicks={bars.map((bar, index) => ({ value: getCentre(index), label: bar.axisLabel }))}
      yTicks={ticks.map((value) => ({ value, label: formatTick(value) }))}
    >
      {(plot) =>
        bars.map(({ value }, index) => {
          const isSelected = index === frameProps.selectedIndex;
          const width = (plot.width / bars.length) * BAR_WIDTH_RATIO;
          const height = Math.max(MIN_BAR_HEIGHT, plot.bottom - plot.getY(value));
          const isEmpty = value === 0 && !isSelected;
          return (
            <Rect
              key={index}
              x={plot.getX(getCentre(index)) - width / 2}
              y={plot.bottom - height}
              width={width}
              height={height}
              rx={Math.min(BAR_RADIUS, height / 2)}
              fill={isEmpty ? colors.track : colors.primary}
              fillOpacity={isSelected || isEmpty ? 1 : UNSELECTED_OPACITY}
            />
          );
        })
      }
    </ChartFrame>
  );
}
