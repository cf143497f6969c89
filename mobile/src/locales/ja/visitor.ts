export const visitor = {
  signIn: 'ログイン',
  forBusinesses: '事業者の方へ',
  tour: 'Mendlaneの使い方',
  tourHelp: 'ご自由にご覧ください。ログインは依頼を送るときだけ必要です。',
};

export const signInFor = {
  booking: {
    title: '{{shop}}への依頼の準備ができました',
    text: '店舗から回答を受け取れるよう、ログイン後に送信されます。',
  },
  claim:
    'ログインすると、この修理がアカウントに追加されます。店舗にメールアドレスを伝えた場合は、そのアドレスをお使いください。',
  link: 'このリンクは、ログイン後に開きます。',
  business: {
    question: 'Mendlaneに店舗を掲載',
    help: '仕事用のメールアドレスを入力してください。アカウントを作成するための確認コードをお送りします。',
    found: {
      title: '近くのお客様に見つけてもらう',
      text: 'お客様は料金、営業時間、レビューを見て、いつでも予約できます。',
    },
    queue: {
      title: '依頼をまとめて管理',
      text: '依頼からお渡しまでをチームで進め、状況はお客様にも伝わります。',
    },
  },
};

export const cannotBook = {
  title: '事業者アカウントでは予約できません',
  text: '{{email}} は事業者アカウントのため、{{shop}}への依頼は送信されませんでした。入力した内容は保存されています。',
  carryOn: '予約せずに続ける',
};

export const sameDevice = {
  title: '登録済みの機器ですか？',
  help: '入力された機器は{{device}}です。登録済みの機器を選ぶと、修理履歴が1つにまとまります。',
};
