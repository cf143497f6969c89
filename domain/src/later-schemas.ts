// A browser runs a file behind `export *` as it starts, and one of these only when a name is used.
export { deletionQuerySchema, deletionSchema } from './account/deletion';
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
export { geocodeQuerySchema, geocodingSchema } from './discovery/geocode';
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
export {
  handOverSchema,
  inviteSchema,
  newInviteSchema,
  receivedInvitesSchema,
  teamSchema,
} from './team/team';
export { feedQuerySchema, feedSchema, readMarkSchema, readMarksSchema } from './updates/feed';
