export const dataGuide = `Your Mendlane data

account.json    Your profile, signed-in devices, saved devices, shop and invites.
                For your devices: earlier serials, links to their history and the
                repairs that you added.
                If you own the shop: all its details, hours, prices and settings.
shop-photos/    If you own the shop: its logo and photos.
repairs/        A folder for each repair that you booked, named by its reference:
  repair.json     the device, the shop, every step, the work, its bill and payments;
  messages.json   the conversation, if there was one;
  photos/         its photos. "/photos/ID" in those files is photos/ID.jpg.
photos/         Receipts of the repairs that you added, and photos not sent yet.
reviews.json    The reviews that you have written, with the shops’ replies.
work.json       If you have worked at a shop: how many entries bear your name each day.
                What they say belongs to the shop and its customers.

The .json files open in any text editor. Times are in UTC. Amounts are in the
currency's smallest unit, so 8900 in USD is $89.00.
`;
