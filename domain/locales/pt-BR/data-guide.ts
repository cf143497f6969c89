export const dataGuide = `Seus dados no Mendlane

account.json    Seu perfil, aparelhos conectados, aparelhos salvos, loja e convites.
                Dos seus aparelhos: números de série anteriores, links do histórico
                e os reparos que você adicionou.
                Se a loja é sua: todos os dados, horários, preços e configurações.
shop-photos/    Se a loja é sua: o logo e as fotos.
repairs/        Uma pasta para cada reparo que você agendou, com o número da OS:
  repair.json     o aparelho, a loja, as etapas, o serviço, a cobrança e os pagamentos;
  messages.json   a conversa, se houve;
  photos/         as fotos. "/photos/ID" nesses arquivos é photos/ID.jpg.
photos/         Recibos dos reparos que você adicionou e fotos ainda não enviadas.
reviews.json    As avaliações que você escreveu, com as respostas das lojas.
work.json       Se você trabalhou em uma loja: quantas anotações levam seu nome por dia.
                O conteúdo delas pertence à loja e aos clientes.

Os arquivos .json abrem em qualquer editor de texto. Os horários estão em UTC. Os
valores estão na menor unidade da moeda: 8900 em BRL são R$ 89,00.
`;
