export { formatPhone as quotedPhone } from '@mendlane/domain/phone';
