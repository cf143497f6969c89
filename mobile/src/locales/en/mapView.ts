export const mapView = {
  shop: 'Repair shop',
  cluster: '{{count, number}} shops',
  thousands: '{{value}}k',
  failed: 'The map didn’t load',
  credits: '© OpenStreetMap contributors · GeoNames',
};
