import { createRoot } from 'react-dom/client';
import { House } from './house';
import { watchWorld } from './store';
import './styles/base.css';
import './styles/controls.css';
import './styles/drawings.css';
import './styles/phone.css';
import './styles/sheet.css';

watchWorld();
const container = document.getElementById('house');
if (container) createRoot(container).render(<House />);
