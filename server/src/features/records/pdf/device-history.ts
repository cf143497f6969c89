import {
  dateInZone,
  dotted,
  type DeviceHistory,
  type Share,
  type WordedEntry,
} from '@mendlane/domain';
import type { TFunction } from 'i18next';
import { formatDate } from '../../../format';
import type { Cell, PdfContent, Row, Section, Text } from '../../../pdf/content';
import { paperSizeIn } from '../../../pdf/paper-size';
import { historyWords } from '../history/wording';
import { labelledRow, qrSection, titleSection } from './layout';

export interface HistorySource {
  history: DeviceHistory;
  /** That of the newest record's shop. */
  timezone: string;
  share: Share | undefined;
}

function entrySection(t: TFunction, entry: WordedEntry): Section {
  const { title, source, facts, summary, tags, notes, marks } = entry;
  const rows: Row[] = [
    labelledRow(
      source,
      ['strong', dotted(...facts)],
      ['body', summary],
      ['quiet', dotted(...tags.map(({ label }) => label))],
    ),
    ...notes.map(({ label, text }) => labelledRow(label, ['body', text])),
  ];
  if (marks.length > 0) {
    rows.push(labelledRow(t('historyPdf.marks'), ...marks.map((mark): Text => ['strong', mark])));
  }
  return { heading: title, rows };
}

const paragraph = (words: string): Section => ({
  rows: [{ cells: [{ texts: [['body', words]] }] }],
});

function checkSection(t: TFunction, { share, timezone }: HistorySource): Section {
  if (!share) return paragraph(t('historyPdf.noLink'));
  const date = formatDate(t, dateInZone(new Date(share.expiresAt), timezone), timezone);
  return qrSection(share.url, t('historyPdf.check'), t('historyPdf.scan', { date }));
}

export function deviceHistoryPdf(t: TFunction, source: HistorySource): PdfContent {
  const { history, timezone } = source;
  const { eyebrow, heading, subheading, figures, entries, smallPrint } = historyWords(
    t,
    history,
    timezone,
  );
  const cells = figures.map(({ value, label }): Cell => ({
    texts: [
      ['figure', value],
      ['caption', label],
    ],
  }));
  const repairs = entries.map((entry) => entrySection(t, entry));
  return {
    kind: eyebrow,
    label: heading,
    size: paperSizeIn(timezone),
    timezone,
    smallPrint,
    sections: [
      titleSection(heading, subheading),
      { rows: [{ look: 'panel', cells }] },
      checkSection(t, source),
      ...(repairs.length > 0 ? repairs : [paragraph(t('deviceHistory.empty'))]),
    ],
  };
}
