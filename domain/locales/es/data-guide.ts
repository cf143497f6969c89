export const dataGuide = `Tus datos de Mendlane

account.json    Tu perfil, sesiones abiertas, dispositivos guardados, taller e invitaciones.
                De tus dispositivos: números de serie anteriores, enlaces a su historial
                y las reparaciones que añadiste.
                Si el taller es tuyo: todos sus datos, horarios, precios y ajustes.
shop-photos/    Si el taller es tuyo: su logo y sus fotos.
repairs/        Una carpeta por cada reparación que reservaste, con su referencia:
  repair.json     el dispositivo, el taller, cada paso, el trabajo, los cargos y los pagos;
  messages.json   la conversación, si la hubo;
  photos/         sus fotos. En esos archivos, "/photos/ID" es photos/ID.jpg.
photos/         Recibos de las reparaciones que añadiste y fotos aún sin enviar.
reviews.json    Las reseñas que has escrito, con las respuestas de los talleres.
work.json       Si has trabajado en un taller: cuántas anotaciones llevan tu nombre cada día.
                Su contenido pertenece al taller y a sus clientes.

Los archivos .json se abren con cualquier editor de texto. Las horas están en UTC. Los
importes van en la unidad mínima de la moneda: 8900 en USD son 89 dólares.
`;
