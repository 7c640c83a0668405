export { ProblemsScreen as default } from '../../../src/components/problems/ProblemsScreen';
