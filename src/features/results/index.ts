export { CompareScreen } from './screens/CompareScreen';
export { ResultScreen } from './screens/ResultScreen';
export { SubmissionDetailScreen } from './screens/SubmissionDetailScreen';
