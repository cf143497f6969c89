export const reviews = {
  stars_needed: 'Elige de una a cinco estrellas.',
  team_cannot_review: 'Quien está o estuvo en el equipo de un taller no puede valorarlo.',
  not_collected: 'Una reparación solo se puede valorar después de recoger el dispositivo.',
  review_too_late: 'Una reparación se puede valorar hasta {{count}} días después de la recogida.',
  review_reply_needed: 'Escribe tu respuesta.',
  already_replied: 'Tu taller ya respondió a esta reseña. Lee primero esa respuesta.',
  review_gone: 'Esta reparación no tiene reseña. Puede que el cliente la haya eliminado.',
  report_reason_needed: 'Elige un motivo.',
  report_note_needed: 'Explica cuál es el problema.',
  report_settled: 'Mendlane ya revisó esta reseña.',
} as const;
