export { ChartScope as default } from '../../../editor/ChartScope';
