import * as DropdownMenu from '@radix-ui/react-dropdown-menu';
import { Ellipsis } from 'lucide-react';
import { mergeClasses } from '../../lib/mergeClasses.js';
import { IconButton } from './Button.jsx';

/** `children` is the button. Each of `items` is `{ label, icon?, isDangerous?, onSelect }`, or falsy to omit it. */
export function Menu({ items, align = 'end', children }) {
  return (
    <DropdownMenu.Root modal={false}>
      <DropdownMenu.Trigger asChild>{children}</DropdownMenu.Trigger>
      <DropdownMenu.Portal>
        <DropdownMenu.Content
          align={align}
          sideOffset={6}
          className="z-20 max-h-80 min-w-52 overflow-y-auto rounded-xl border bg-white p-1.5 shadow-lg outline-none"
        >
          {items.filter(Boolean).map(({ label, icon: Icon, isDangerous, onSelect }, index) => (
            <DropdownMenu.Item
              key={index}
              onSelect={onSelect}
              className={mergeClasses(
                'flex cursor-pointer items-center gap-2.5 rounded-lg px-3 py-2 focus-visible:-outline-offset-2 data-highlighted:bg-fill',
                isDangerous && 'text-danger',
              )}
            >
              {Icon && <Icon size={16} />}
              {label}
            </DropdownMenu.Item>
          ))}
        </DropdownMenu.Content>
      </DropdownMenu.Portal>
    </DropdownMenu.Root>
  );
}

export function ActionsMenu({ name, items, className }) {
  return (
    <Menu items={items}>
      <IconButton label={`Actions for ${name}`} icon={Ellipsis} className={className} />
    </Menu>
  );
}
