export const reviews = {
  stars_needed: 'Escolha de uma a cinco estrelas.',
  team_cannot_review: 'Quem é ou já foi da equipe de uma loja não pode avaliá-la.',
  not_collected: 'Um reparo só pode ser avaliado após a retirada do aparelho.',
  review_too_late: 'Um reparo pode ser avaliado em até {{count}} dias após a retirada.',
  review_reply_needed: 'Escreva sua resposta.',
  already_replied: 'Sua loja já respondeu a esta avaliação. Leia a resposta antes.',
  review_gone: 'Este reparo não tem avaliação. Talvez o cliente a tenha removido.',
  report_reason_needed: 'Escolha um motivo.',
  report_note_needed: 'Diga qual é o problema.',
  report_settled: 'O Mendlane já analisou esta avaliação.',
} as const;
