export const discovery = {
  latitude_range: '緯度は-90〜90で指定してください。',
  longitude_range: '経度は-180〜180で指定してください。',
  half_position: 'latとlngは両方指定してください。',
  distance_range: '距離は0より大きく、{{count}} km以下で指定してください。',
  min_rating_range: '評価は1〜5で指定してください。',
  place_needed: 'この並び順は周辺の店舗を比較します。先に場所を選んでください。',
  bounds_reversed: '南端を北端より北にはできません。',
  coordinates_format: '緯度と経度を「35.6812, 139.7671」のように入力してください。',
  link_without_coordinates:
    'このリンクには座標が含まれていません。リンクを開き、店舗の場所を長押しして数値をコピーしてください。',
  cursor_expired: 'この一覧は取得から1日以上たっています。最初のページから読み込み直してください。',
  hours_renewing: '営業時間を更新しています。1分ほどしてから、この条件をもう一度お試しください。',
} as const;
