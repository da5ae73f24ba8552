export { Root } from '../preview/Root.jsx';
