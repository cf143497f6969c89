export const prices = {
  minutes_range: '1〜{{count}}分の整数で入力してください。',
  model_unreadable: '機種には文字か数字が必要です。全機種が対象の場合は空欄にしてください。',
  price_limit: '料金表は{{count}}行までです。',
  price_repeated: 'この機器・修理項目・機種の料金は、すでに料金表にあります。',
  price_change_format:
    '機器の種類・修理項目・機種の1つの組み合わせに、「from」「to」の一方または両方を指定してください。',
  price_currency_changed: '店舗の通貨が{{currency}}に変わりました。先に料金を確認してください。',
  price_file_type: 'ファイルはtext/csvで送信してください。',
  price_file_binary:
    'CSVファイルではありません。表計算ソフトでCSV形式で保存するか、書き出してください。',
  price_file_empty: 'このファイルには料金が含まれていません。',
  price_file_long: '料金ファイルは{{count}}行までです。',
  price_file_line: '{{line}}行目に問題があるため、何も取り込んでいません。',
  price_file_headings:
    '料金の上に見出しの行（種類、修理項目、機種、料金、所要時間）を入れてください。',
  price_file_heading_twice:
    '「{{first}}」列と「{{second}}」列は同じ意味です。どちらか一方にしてください。',
  price_file_quote: 'ここで始まる引用符が閉じられていません。',
  price_file_cells:
    'この行は見出しよりセルが多くなっています。カンマを含む値は引用符で囲んでください。',
  price_file_kind:
    '「{{value}}」は機器の種類にありません。「スマホ」「ノートPC」などを使ってください。',
  price_file_service:
    '「{{value}}」は修理項目にありません。「画面」「バッテリー」などを使ってください。',
  price_file_blank: '「{{heading}}」列のセルが空欄です。',
  price_file_currency: '「{{value}}」は店舗の通貨（{{currency}}）の金額ではありません。',
  price_file_time:
    '「{{value}}」は所要時間として読み取れません。「45」のように分単位で入力してください。',
  price_file_repeat: 'この機器・修理項目・機種の料金は、すでに{{line}}行目にあります。',
} as const;
