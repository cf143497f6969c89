export const reviews = {
  stars_needed: 'Choose from one to five stars.',
  team_cannot_review: 'Nobody who is or was on a shop’s team can review it.',
  not_collected: 'A repair can be reviewed only after the device has been collected.',
  review_too_late: 'A repair can be reviewed for {{count}} days after collection.',
  review_reply_needed: 'Write your reply.',
  already_replied: 'Your shop has already replied to this review. Read that reply first.',
  review_gone: 'This repair has no review. Its customer may have removed it.',
  report_reason_needed: 'Choose a reason.',
  report_note_needed: 'Say what is wrong with it.',
  report_settled: 'Mendlane has already looked at this review.',
} as const;
