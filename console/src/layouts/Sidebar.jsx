import {
  CalendarClock,
  ClipboardCheck,
  FileText,
  LayoutDashboard,
  MapPin,
  PanelLeftClose,
  PanelLeftOpen,
  QrCode,
  ScrollText,
  Users,
} from 'lucide-react';
import { useState } from 'react';
import { Link, useLocation } from 'react-router-dom';
import { BrandMark } from '../components/ui/BrandMark.jsx';
import { IconButton } from '../components/ui/Button.jsx';
import { mergeClasses } from '../lib/mergeClasses.js';
import { AccountMenu } from './AccountMenu.jsx';

const WIDE_SCREEN_QUERY = '(min-width: 1100px)';

const LINKS = [
  { to: '/', label: 'Overview', icon: LayoutDashboard },
  { to: '/records/checks', label: 'Records', icon: ClipboardCheck },
  { to: '/jsas', label: 'JSAs', icon: FileText },
  { to: '/schedules', label: 'Schedules', icon: CalendarClock },
  { to: '/assets', label: 'Assets', icon: QrCode },
  { to: '/people', label: 'People', icon: Users },
  { to: '/sites', label: 'Sites', icon: MapPin },
  { to: '/change-log', label: 'Change log', icon: ScrollText },
];

const getSection = (path) => path.split('/')[1];

export function Sidebar({ user, organisation }) {
  const { pathname } = useLocation();
  const [isExpanded, setIsExpanded] = useState(() => window.matchMedia(WIDE_SCREEN_QUERY).matches);
  return (
    <aside className={mergeClasses('shrink-0 border-r bg-white print:hidden', isExpanded ? 'w-64' : 'w-17')}>
      <div className="sticky top-0 flex h-dvh flex-col gap-6 overflow-y-auto px-3 pt-7 pb-4">
        <div className={mergeClasses('flex items-center gap-2.5', isExpanded ? 'pl-2' : 'flex-col')}>
          <BrandMark size={40} />
          {isExpanded && (
            <div className="min-w-0 grow">
              <p className="text-lg leading-6 font-bold">Midrail</p>
              <p className="truncate text-xs text-secondary">{organisation.name}</p>
            </div>
          )}
          <IconButton
            label={isExpanded ? 'Collapse sidebar' : 'Expand sidebar'}
            icon={isExpanded ? PanelLeftClose : PanelLeftOpen}
            onClick={() => setIsExpanded(!isExpanded)}
          />
        </div>
        <nav aria-label="Console" className="grow space-y-1">
          {LINKS.map(({ to, label, icon: Icon }) => (
            <Link
              key={to}
              to={to}
              title={isExpanded ? undefined : label}
              aria-current={getSection(to) === getSection(pathname) ? 'page' : undefined}
              className="flex h-11 items-center gap-3 rounded-xl px-3 font-medium text-secondary hover:bg-fill aria-[current]:bg-primary-tint aria-[current]:font-semibold aria-[current]:text-primary"
            >
              <Icon size={19} className="shrink-0" />
              <span className={isExpanded ? undefined : 'sr-only'}>{label}</span>
            </Link>
          ))}
        </nav>
        <AccountMenu user={user} isExpanded={isExpanded} />
      </div>
    </aside>
  );
}
