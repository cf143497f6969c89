export const team = {
  title: 'Team',
  size_one: 'Bisher nur Sie',
  size_other: '{{count}} Personen',
  help: {
    owner: 'Techniker bearbeiten Reparaturen. Werkstatt und Team können nur Sie ändern.',
    tech: 'Sie bearbeiten Reparaturen. Um die Angaben zur Werkstatt und das Team kümmert sich der Inhaber.',
  },
  members: 'Mitglieder',
  invites: 'Einladungen',
  role: { owner: 'Inhaber', tech: 'Techniker', unknown: 'Teammitglied' },
  you: '{{name}} (Sie)',
  joined: 'Dabei seit {{day}}',
  ownerStays: 'Um die Werkstatt zu verlassen, machen Sie zuerst jemand anderen zum Inhaber.',
  news: {
    title: 'Neues im Team',
    dismiss: 'Ausblenden: {{title}}',
    unnamed: 'Ein Techniker',
    kinds: {
      owner: {
        title: 'Sie sind jetzt Inhaber',
        text: 'Sie können Angaben, Öffnungszeiten und Team der Werkstatt ändern.',
      },
      check_contact: {
        title: 'Name und Telefon der Werkstatt prüfen',
        text: 'Kunden sehen beides, und es könnten noch die eines früheren Inhabers sein.',
      },
      joined: {
        title: '{{name}} ist jetzt dabei',
        text: 'Das neue Mitglied kann die Reparaturen der Werkstatt bearbeiten.',
      },
      left: {
        title: '{{name}} hat das Team verlassen',
        text: 'Der Zugriff auf die Reparaturen der Werkstatt ist beendet.',
      },
      unknown: {
        title: 'Ihr Team hat sich geändert',
        text: 'Den aktuellen Stand sehen Sie unter „Team“.',
      },
    },
  },
  contact: {
    changeName: 'Namen ändern',
    changePhone: 'Nummer ändern',
    noPhone: 'Keine Telefonnummer',
    addPhone: 'Nummer eintragen',
    confirm: 'Beides stimmt',
  },
  alone: {
    title: 'Gemeinsam an der Werkbank',
    text: 'Laden Sie Ihr Team ein. Alle melden sich selbst an, sodass jeder Schritt den richtigen Namen trägt.',
  },
  remove: {
    action: 'Aus dem Team entfernen',
    hint: 'Der Zugriff endet sofort',
    question: '{{name}} entfernen?',
    help: 'Der Zugriff endet sofort, und wir informieren die Person. Der Name bleibt bei den erledigten Arbeiten stehen.',
    confirm: 'Entfernen',
    done: '{{name}} wurde entfernt',
  },
  handOver: {
    action: 'Zum Inhaber machen',
    hint: 'Sie bleiben als Techniker dabei',
    question: 'Werkstatt an {{name}} übergeben?',
    help: 'Diese Person verwaltet dann Angaben und Team, und Sie werden Techniker. Nur sie kann die Werkstatt zurückgeben.',
    confirm: 'Übergeben',
    done: '{{name}} führt jetzt die Werkstatt',
  },
  leave: {
    action: 'Werkstatt verlassen',
    question: 'Diese Werkstatt verlassen?',
    help: 'Die Reparaturen werden von Ihren Geräten entfernt. Für eine Rückkehr brauchen Sie eine neue Einladung.',
    unsent: 'Noch nicht gesendete Nachrichten gehen verloren.',
    confirm: 'Verlassen',
  },
  left: {
    title: 'Sie sind nicht mehr im Team',
    text: 'Ihre Zeit in der Werkstatt ist zu Ende. Danke für Ihre Arbeit: Ihr Name bleibt bei jeder Reparatur stehen, an der Sie beteiligt waren.',
    wiped: 'Dieses Gerät ist bereinigt',
    wipedHelp: 'Die Reparaturen der Werkstatt und nicht gesendete Nachrichten wurden entfernt.',
    surprise: 'Kommt das überraschend?',
    surpriseHelp: 'Der Inhaber kann Sie jederzeit wieder einladen.',
    account: 'Ihr Konto gehört weiter Ihnen',
    accountHelp: 'Richten Sie eine Werkstatt ein oder wechseln Sie im Profil zum Kundenkonto.',
  },
};

export const invite = {
  action: 'Techniker einladen',
  help: 'Wir senden einen Link per E-Mail. Er gilt {{days}} Tage und nur für diese Adresse.',
  send: 'Einladen',
  sent: 'Einladung gesendet',
  already:
    'Diese Adresse ist schon eingeladen. Öffnen Sie die Einladung in der Liste, um sie erneut zu senden.',
  open: { label: 'Eingeladen', when: 'Gilt bis {{day}}' },
  expired: { label: 'Abgelaufen', when: 'Galt bis {{day}}' },
  lastSent:
    'Die Einladung wurde am {{age}} gesendet. Erneut gesendet gilt sie wieder {{days}} Tage. Beim Widerrufen erlischt der Link.',
  lastSent_relative:
    'Die Einladung wurde {{age}} gesendet. Erneut gesendet gilt sie wieder {{days}} Tage. Beim Widerrufen erlischt der Link.',
  answered:
    'Diese Einladung wurde gerade beantwortet. Wer beigetreten ist, steht unter „Mitglieder“.',
  resend: { action: 'Erneut senden', done: 'Einladung erneut gesendet' },
  revoke: { action: 'Widerrufen', done: 'Einladung widerrufen' },
};

export const join = {
  title: 'Ihre Einladung',
  from: '{{name}} hat Sie eingeladen',
  fromOwner: 'Sie sind eingeladen',
  action: '{{shop}} beitreten',
  done: 'Willkommen bei {{shop}}',
  row: 'Einladung von {{shop}}',
  rowHelp: 'Dort als Techniker mitarbeiten',
  asTechnician: 'Als Techniker',
  queue: { title: 'Anfragen beantworten', text: 'Buchungen und Termine bestätigen' },
  bench: { title: 'Reparaturen bearbeiten', text: 'Fehler finden, Preise nennen, Kontakt halten' },
  nameHint: 'Für Ihr Team und dessen Kunden sichtbar.',
  becomesBusiness:
    'Mit dem Beitritt wird dies ein Geschäftskonto, mit dem Sie keine Reparaturen buchen können.',
  obstacle: {
    invite_expired: {
      title: 'Diese Einladung ist abgelaufen',
      text: 'Bitten Sie den Inhaber der Werkstatt, sie erneut zu senden.',
    },
    withdrawn: {
      title: 'Diese Einladung wurde widerrufen',
      text: 'Bitten Sie den Inhaber der Werkstatt um eine neue.',
    },
    already_has_shop: {
      title: 'Sie gehören schon zu einer Werkstatt',
      text: 'Ein Konto gehört zu nur einer Werkstatt. Verlassen Sie zuerst Ihre bisherige unter „Team“.',
    },
    role_fixed: {
      title: 'Dieses Konto enthält Ihre eigenen Reparaturen',
      text: 'Es bleibt daher ein Kundenkonto. Bitten Sie den Inhaber, Sie unter einer anderen Adresse einzuladen.',
    },
    unknown: {
      title: 'Diese Einladung lässt sich gerade nicht annehmen',
      text: 'Fragen Sie beim Inhaber der Werkstatt nach.',
    },
  },
  decline: {
    action: 'Ablehnen',
    question: 'Einladung ablehnen?',
    help: 'Um {{shop}} später beizutreten, brauchen Sie eine neue.',
  },
  gone: {
    title: 'Diese Einladung ist nicht verfügbar',
    text: 'Sie wurde schon genutzt, widerrufen oder an eine andere Adresse gesendet. Angemeldet sind Sie als {{email}}.',
  },
};
