export { ChartEditor as default } from '../../../editor/ChartEditor';
