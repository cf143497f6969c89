export const mapView = {
  shop: '修理店',
  cluster: '{{count, number}}店舗',
  thousands: '{{value}}千',
  credits: '© OpenStreetMap contributors · GeoNames',
};
