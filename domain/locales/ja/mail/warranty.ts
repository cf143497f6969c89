export const warrantyMail = {
  heading: '保証期限が近づいています',
  body: '{{shop}}で修理した{{device}}の保証は{{date}}までです。症状が再発している場合は、期限までにご連絡ください。問題がなければ、お手続きは不要です。',
  button: '記録を見る・不具合を報告',
} as const;
