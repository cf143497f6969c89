export const mapView = {
  shop: 'Werkstatt',
  cluster: '{{count, number}} Werkstätten',
  thousands: '{{value}}k',
  credits: '© OpenStreetMap-Mitwirkende · GeoNames',
};
