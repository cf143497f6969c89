export const emailChange = {
  title: 'E-Mail-Adresse ändern',
  rowHelp: 'Ihre Reparaturen und Berichte kommen mit',
  help: 'Wir senden einen Code an die neue Adresse und nach der Änderung einen Hinweis an {{email}}.',
  field: 'Neue E-Mail-Adresse',
  waiting: {
    title: 'An Ihrer jetzigen Adresse wartet noch etwas',
    text: 'Nehmen Sie zuerst offene Einladungen an und übernehmen Sie wartende Reparaturen. Sie ziehen nicht mit zur neuen Adresse.',
  },
  noCode: 'Gibt es zur Adresse schon ein Konto, kommt statt des Codes eine Erklärung.',
  confirm: 'Adresse ändern',
  done: 'E-Mail-Adresse geändert',
};
