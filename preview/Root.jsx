import './preview.css';
import { Preview } from './Preview.jsx';
import { SoleTab } from './SoleTab.jsx';

export function Root() {
  return (
    <SoleTab>
      <Preview />
    </SoleTab>
  );
}
