export { CaptureScreen } from './capture-screen';
export { CorrectScreen } from './correct-screen';
export { InboxScreen } from './inbox-screen';
export { ReviewScreen } from './review-screen';
