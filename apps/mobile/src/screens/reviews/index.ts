export { ReviewForm } from './ReviewForm';
export { ReviewList } from './ReviewList';
