export const mapView = {
  shop: '修理店',
  cluster: '{{count, number}}店舗',
  thousands: '{{value}}千',
  failed: '地図を読み込めませんでした',
  credits: '© OpenStreetMap contributors · GeoNames',
};
