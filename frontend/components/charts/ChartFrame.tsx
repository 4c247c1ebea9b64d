import { useState, type ReactNode } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { G, Line, Text as SvgText } from 'react-native-svg';

import { createLinearScale } from '../../domain/chartScale';
import { fonts, spacing, useTheme } from '../../theme';

const AXIS_FONT_SIZE = 12;
const TOP_PADDING = 10;
const X_AXIS_HEIGHT = 22;
/** An upper estimate: SVG text cannot be measured before it is drawn. */
const CHARACTER_WIDTH = 7.5;
/** A shorter horizontal movement is left to the scroll view. */
const DRAG_THRESHOLD = 8;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface Tick {
  value: number;
  label: string;
}

export interface Plot {
  width: number;
  top: number;
  bottom: number;
  /** Takes a fraction of the plot's width. */
  getX(fraction: number): number;
  getY(value: number): number;
}

interface ChartFrameProps {
  label: string;
  height: number;
  /** Each value is a fraction of the plot's width. */
  xTicks: Tick[];
  /** Bottom to top; the first and the last bound the plot. */
  yTicks: Tick[];
  itemCount: number;
  selectedIndex: number;
  /** What a screen reader says for the selection. */
  selectionText: string;
  /** Items per screen-reader swipe. */
  accessibilityStep?: number;
  onSelect: (index: number) => void;
  children: (plot: Plot) => ReactNode;
}

function estimateLabelWidth({ label }: Tick): number {
  return label.length * CHARACTER_WIDTH;
}

/** A chart's axes and its selection: by tap, by drag, or as a slider for screen readers. */
export function ChartFrame({
  label,
  height,
  xTicks,
  yTicks,
  itemCount,
  selectedIndex,
  selectionText,
  accessibilityStep = 1,
  onSelect,
  children,
}: ChartFrameProps) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const yAxisWidth = Math.max(...yTicks.map(estimateLabelWidth)) + spacing.xs;
  const plotWidth = width - yAxisWidth;
  const bottom = height - X_AXIS_HEIGHT;
  const plot: Plot = {
    width: plotWidth,
    top: TOP_PADDING,
    bottom,
    getX: (fraction) => fraction * plotWidth,
    getY: createLinearScale(
      [yTicks[0]?.value ?? 0, yTicks.at(-1)?.value ?? 1],
      [bottom, TOP_PADDING],
    ),
  };

  const selectIndex = (index: number) => onSelect(Math.min(itemCount - 1, Math.max(0, index)));
  const handleTouch = ({ x }: { x: number }) =>
    selectIndex(Math.floor((x / plotWidth) * itemCount));
  const handleAccessibilityAction = ({ nativeEvent }: AccessibilityActionEvent) =>
    selectIndex(
      selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1) * accessibilityStep,
    );
  const gesture = Gesture.Race(
    Gesture.Pan()
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .runOnJS(true)
      .onUpdate(handleTouch),
    Gesture.Tap().maxDistance(DRAG_THRESHOLD).runOnJS(true).onStart(handleTouch),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={itemCount - 1}
        aria-valuenow={selectedIndex}
        aria-valuetext={selectionText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={{ height }}
      >
        {plotWidth > 0 && (
          <Svg aria-hidden width={width} height={height}>
            <G fill={colors.textMuted} fontFamily={fonts.regular} fontSize={AXIS_FONT_SIZE}>
              {yTicks.map((tick) => (
                <G key={tick.value}>
                  <Line
                    x2={plotWidth}
                    y1={plot.getY(tick.value)}
                    y2={plot.getY(tick.value)}
                    stroke={colors.track}
                    strokeOpacity={0.5}
                  />
                  <SvgText x={width} y={plot.getY(tick.value) + 4} textAnchor="end">
                    {tick.label}
                  </SvgText>
                </G>
              ))}
              {xTicks.map((tick) => (
                <SvgText
                  key={tick.value}
                  x={Math.max(plot.getX(tick.value), estimateLabelWidth(tick) / 2)}
                  y={height - 4}
                  textAnchor="middle"
                >
                  {tick.label}
                </SvgText>
              ))}
            </G>
            {children(plot)}
          </Svg>
        )}
      </View>
    </GestureDetector>
  );
}
