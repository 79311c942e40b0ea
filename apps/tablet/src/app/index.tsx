export { ChartList as default } from '../chart-list/ChartList';
