export { Preview as Root } from '../preview/Preview.jsx';
