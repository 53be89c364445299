export { ResultScreen as default } from '../../../../features/assistant/results/ResultScreen';
