import {
  convertBodyForm,
  createBodyForm,
  createBodySchema,
  getBodyChanges,
  type BodyDetails,
  type BodyFormValues,
} from './bodyDetails';

const YEAR = 2027;

const METRIC_FORM: BodyFormValues = {
  displayName: '',
  bodyUnits: 'metric',
  weight: '72,5',
  height: ' 180 ',
  heightInches: '',
  age: '34',
  sex: 'female',
};

const IMPERIAL_FORM: BodyFormValues = {
  ...METRIC_FORM,
  bodyUnits: 'imperial',
  weight: '176',
  height: '5',
  heightInches: '11',
};

const STORED: BodyDetails = {
  displayName: null,
  bodyUnits: 'metric',
  weightKg: 72.5,
  heightCm: 180,
  birthYear: 1993,
  sex: 'female',
};

function parseForm(values: BodyFormValues) {
  return createBodySchema(values.bodyUnits, YEAR).parse(values);
}

function getInvalidFields(values: BodyFormValues) {
  const { error } = createBodySchema(values.bodyUnits, YEAR).safeParse(values);
  return error?.issues.map((issue) => issue.path[0]);
}

test('reads metric values as people type them', () => {
  expect(parseForm(METRIC_FORM)).toEqual(STORED);
});

test('converts pounds, feet and inches', () => {
  expect(parseForm(IMPERIAL_FORM)).toMatchObject({ weightKg: 79.83, heightCm: 180.34 });
});

test('reopens imperial values as they were typed', () => {
  expect(createBodyForm(parseForm(IMPERIAL_FORM), YEAR)).toEqual(IMPERIAL_FORM);
});

test('keeps the lowest imperial values within the metric limits', () => {
  const values = { ...IMPERIAL_FORM, weight: '66', height: '3', heightInches: '11' };
  expect(parseForm(values)).toMatchObject({ weightKg: 30, heightCm: 120 });
});

test.each([
  ['weight', { ...METRIC_FORM, weight: '29.9' }],
  ['weight', { ...METRIC_FORM, weight: '251' }],
  ['height', { ...METRIC_FORM, height: '1.80' }],
  ['height', { ...IMPERIAL_FORM, height: '7', heightInches: '8' }],
  ['height', { ...IMPERIAL_FORM, height: '5.11', heightInches: '' }],
  ['age', { ...METRIC_FORM, age: '16' }],
  ['sex', { ...METRIC_FORM, sex: null }],
])('refuses an invalid %s (%#)', (expectedField, values) => {
  expect(getInvalidFields(values)).toEqual([expectedField]);
});

test('switching units converts what was typed', () => {
  expect(convertBodyForm(IMPERIAL_FORM, 'metric')).toMatchObject({ weight: '79.8', height: '180' });
});

test('switching units leaves the stored weight and height alone', () => {
  const edited = parseForm(convertBodyForm(createBodyForm(STORED, YEAR), 'imperial'));
  expect(getBodyChanges(STORED, edited)).toEqual({ bodyUnits: 'imperial' });
});

test('reports only the edited field', () => {
  expect(getBodyChanges(STORED, parseForm({ ...METRIC_FORM, weight: '71' }))).toEqual({
    weightKg: 71,
  });
});
