export const mapView = {
  shop: 'Repair shop',
  cluster: '{{count, number}} shops',
  thousands: '{{value}}k',
  credits: '© OpenStreetMap contributors · GeoNames',
};
