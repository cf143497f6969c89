export const mapView = {
  shop: 'Taller de reparación',
  cluster: '{{count, number}} talleres',
  thousands: '{{value}}k',
  credits: '© Colaboradores de OpenStreetMap · GeoNames',
};
