import { asBands, shiftBandsOf } from './shiftBands';

/** The bands of a week in which each shift has one day. */
function labels(names) {
  const shifts = asBands(names.map((name) => ({ id: name, name })));
  return shiftBandsOf({ mornings: names.map((id) => ({ placeIds: [id] })) }, shifts).map(
    ({ label }) => label,
  );
}

test.each([
  ['Early shift, Late shift, Night shift, Day off', 'Early Late Night Off'],
  ['Turno de mañana, Turno de tarde, Turno de noche, Día libre', 'Mañana Tarde Noche Libre'],
  ['Poste du matin, Poste de nuit, Repos', 'Matin Nuit Repos'],
  ['Frühschicht, Spätschicht, Nachtschicht, Freier Tag', 'Früh Spät Nacht Freier'],
  ['Vroege dienst, Late dienst, Nachtdienst', 'Vroege Late Nacht'],
  ['Ward shift A, Ward shift B', 'A B'],
  ['Bereitschaft, Long day, Long day two', '▲ ■ Two'],
])('a band of one day tells apart %s', (names, expected) => {
  expect(labels(names.split(', ')).join(' ')).toBe(expected);
});
