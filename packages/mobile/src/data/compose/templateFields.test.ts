import { fillTemplateFields } from './templateFields';

it.each(['Camille Morel', 'Morel, Camille', 'MOREL Camille', 'Dr. Camille Morel'])(
  'finds the first name in %s',
  (name) => {
    expect(fillTemplateFields('Hi {first name},', { name, address: 'c@a.example' })).toBe(
      'Hi Camille,',
    );
  },
);

it('removes the field when the name is unknown', () => {
  expect(fillTemplateFields('Bonjour {prénom},', undefined)).toBe('Bonjour,');
});
