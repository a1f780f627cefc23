export { FoundSheet as default } from '../src/features/search/FoundSheet';
