import { createRoot } from 'react-dom/client';
import { applyTheme } from '../page-theme/apply-theme';
import { PhoneFrame } from './phone-frame.component';
import './phone-frame.css';

applyTheme();
createRoot(document.getElementById('root')!).render(<PhoneFrame />);
