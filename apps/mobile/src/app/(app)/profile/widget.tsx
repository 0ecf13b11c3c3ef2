export { WidgetScreen as default } from '../../../features/profile/widget-screen';
