export const reviews = {
  stars_needed: 'Vergeben Sie einen bis fünf Sterne.',
  team_cannot_review:
    'Wer zum Team einer Werkstatt gehört oder gehört hat, kann sie nicht bewerten.',
  not_collected: 'Eine Reparatur lässt sich erst nach der Abholung bewerten.',
  review_too_late: 'Eine Reparatur lässt sich bis {{count}} Tage nach der Abholung bewerten.',
  review_reply_needed: 'Schreiben Sie Ihre Antwort.',
  already_replied:
    'Ihre Werkstatt hat auf diese Bewertung schon geantwortet. Lesen Sie zuerst diese Antwort.',
  review_gone:
    'Zu dieser Reparatur gibt es keine Bewertung. Vielleicht hat der Kunde sie entfernt.',
  report_reason_needed: 'Wählen Sie einen Grund.',
  report_note_needed: 'Beschreiben Sie, was daran nicht stimmt.',
  report_settled: 'Mendlane hat diese Bewertung schon geprüft.',
} as const;
