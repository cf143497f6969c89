import type { Row, Section, Text } from '../../pdf/paper';

export const LABEL_WIDTH = 104;

export type Fact = [label: string, value: Text[1]];

const known = (facts: Fact[]) => facts.filter(([, value]) => value);

export const titleSection = (title: string, subtitle: string): Section => ({
  rows: [
    {
      cells: [
        {
          texts: [
            ['title', title],
            ['quiet', subtitle],
          ],
        },
      ],
    },
  ],
});

/** The few facts that a reader looks for first. */
export const panelSection = (facts: Fact[]): Section => ({
  rows: [
    {
      look: 'panel',
      cells: known(facts).map(([label, value]) => ({
        texts: [
          ['caption', label],
          ['figure', value],
        ],
      })),
    },
  ],
});

export const labelledRow = (label: string, ...texts: Text[]): Row => ({
  cells: [{ texts: [['quiet', label]], width: LABEL_WIDTH }, { texts }],
});

export const factRows = (facts: Fact[]): Row[] =>
  known(facts).map(([label, value]) => labelledRow(label, ['body', value]));
