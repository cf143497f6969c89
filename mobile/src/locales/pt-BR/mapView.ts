export const mapView = {
  shop: 'Assistência técnica',
  cluster: '{{count, number}} lojas',
  thousands: '{{value}} mil',
  credits: '© Colaboradores do OpenStreetMap · GeoNames',
};
