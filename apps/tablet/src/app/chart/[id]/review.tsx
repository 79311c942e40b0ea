export { ValidationReview as default } from '../../../review/ValidationReview';
