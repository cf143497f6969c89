// A browser runs a file behind `export *` as it starts, and one of these only when a name is used.
export {
  codeCheckSchema,
  codeRequestSchema,
  emailChangeSchema,
  revocationSchema,
  sessionListSchema,
  tidyCode,
} from './account/auth';
export { deletionQuerySchema, deletionSchema } from './account/deletion';
export { userChangeSchema } from './account/user-change';
export { errorBodySchema, REFUSALS, usualProblem } from './api/errors';
export { assignmentSchema } from './bench/assignment';
export {
  canCorrectIntake,
  canCorrectWork,
  intakeCorrectionSchema,
  workCorrectionSchema,
} from './bench/correction';
export {
  newPaymentSchema,
  paidOf,
  PAYMENT_METHODS,
  paymentKind,
  paymentMethodField,
  paymentSchema,
  paymentsFault,
} from './bench/payment';
export { readScannedCode, scanSchema, slipQuerySchema, tagPath } from './bench/print';
export { savedRepliesSchema, typedReplySchema } from './bench/saved-reply';
export { newStaffNoteSchema, staffNoteSchema } from './bench/staff-note';
export {
  canCorrectEntry,
  canVoid,
  claimOfferSchema,
  claimSchema,
  contactChangeSchema,
  contactSchema,
  enteredRepairSchema,
  entryChangeSchema,
  entryOf,
  newLinkSchema,
  pastCustomerQuerySchema,
  pastCustomerSchema,
  typedContactSchema,
  typedEntrySchema,
  voidingMoves,
  walkInSchema,
} from './bench/walk-in';
export {
  chargeLineSchema,
  intakeSchema,
  NO_INTAKE,
  outcomeField,
  OUTCOMES,
  PART_ORIGINS,
  totalOf,
  typedIntakeSchema,
  typedLinesSchema,
  typedWorkSchema,
  warrantyDaysField,
  warrantyMonthsField,
} from './bench/work';
export { bookingSchema } from './booking/booking';
export {
  DEEPEST_TILE_ZOOM,
  mapTileSchema,
  TILE_EXTENT,
  tileAddressSchema,
} from './discovery/base-map';
export { parseCoordinates } from './discovery/coordinates';
export { geocodeQuerySchema, geocodingSchema } from './discovery/geocode';
export {
  modelQuerySchema,
  pinQuerySchema,
  placeQuerySchema,
  servedTownQuerySchema,
  shopQuerySchema,
  suggestionQuerySchema,
} from './discovery/queries';
export {
  readReviewsSchema,
  receivedReviewPageSchema,
  repairReviewSchema,
  REPORT_REASONS,
  reviewPageSchema,
  reviewQuerySchema,
  reviewReplySchema,
  reviewReportSchema,
  reviewRequestsSchema,
  reviewSchema,
  typedReviewSchema,
  unreadReviewsSchema,
} from './discovery/review';
export {
  addedRepairChangeSchema,
  addedRepairDetailsSchema,
  addedRepairSchema,
  EARLIEST_REPAIR_DATE,
  isPastRepairDate,
  newAddedRepairSchema,
} from './records/added-repair';
export { deviceChangeSchema, deviceSchema, typedDeviceSchema } from './records/device';
export {
  addedEntry,
  deviceHistorySchema,
  historyPdfQuerySchema,
  newShareSchema,
  shareSchema,
} from './records/device-history';
export {
  addendumSchema,
  newAddendumSchema,
  recordLinkSchema,
  recordQuerySchema,
} from './records/record';
export { shopContactSchema } from './records/shop-contact';
export { estimateAnswerSchema, estimateDecisionField } from './repairs/estimate';
export { eventDetailSchema } from './repairs/event-detail';
export { messageSchema, newMessageSchema } from './repairs/message';
export { moveSchema, PICKUP_CODE_DIGITS } from './repairs/move';
export { misplacedDetail, requiredDetail } from './repairs/move-details';
export {
  photoIdOf,
  photoPathField,
  photoPathOf,
  photoPathsField,
  photoQuerySchema,
  uploadedPhotoSchema,
} from './repairs/photo';
export {
  newEstimateSchema,
  partsWaitSchema,
  readyBySchema,
  rescheduleSchema,
} from './repairs/plans';
export { phoneToCall, reachPhoneField, reachPhoneSchema } from './repairs/reach-phone';
export { repairSchema, statusEventSchema } from './repairs/repair';
export { serviceField, SERVICES, USUAL_SERVICES } from './repairs/services';
export { shopPhotoPathOf, typedPageFields } from './shop/page';
export {
  chartStep,
  PERIOD_STEPS,
  periodAround,
  periodBefore,
  periodSchema,
  splitPeriod,
} from './shop/period';
export {
  applyPriceChanges,
  isSamePrice,
  newPriceListSchema,
  priceEditSchema,
  priceKey,
  priceListSchema,
  pricePreviewSchema,
  pricesByKey,
  repeatedPrices,
  sameFigureIn,
} from './shop/price-list';
export { shopReportSchema } from './shop/report';
export { newShopSchema, shopChangeSchema, shopFieldsSchema } from './shop/shop-fields';
export { typedPriceSchema } from './shop/typed-price';
export { timezoneField, typedClosureSchema, typedHoursSchema } from './shop/typed-schedule';
export {
  handOverSchema,
  inviteSchema,
  newInviteSchema,
  receivedInvitesSchema,
  teamSchema,
} from './team/team';
export { feedQuerySchema, feedSchema, readMarkSchema, readMarksSchema } from './updates/feed';
