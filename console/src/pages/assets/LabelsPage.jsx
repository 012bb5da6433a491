import { formatCount, formatInteger, formatPin } from '@midrail/rules';
import { Printer, QrCode } from 'lucide-react';
import QRCode from 'qrcode';
import { BrandMark } from '../../components/ui/BrandMark.jsx';
import { Button } from '../../components/ui/Button.jsx';
import { Card } from '../../components/ui/Card.jsx';
import { EmptyState } from '../../components/ui/EmptyState.jsx';
import { QueryState } from '../../components/ui/QueryState.jsx';
import { useLists } from '../../hooks/useApi.js';
import { useFilters } from '../../hooks/useFilters.js';
import { Page } from '../../layouts/Page.jsx';
import { filterAssets } from './filterAssets.js';

const MAX_LABEL_COUNT = 1000;
// The blank margin that the QR standard requires.
const QUIET_ZONE_MODULES = 4;

function QrImage({ value, label }) {
  // Level Q still scans with a quarter of the code dirty or torn.
  const { size, data } = QRCode.create(value, { errorCorrectionLevel: 'Q' }).modules;
  const squares = Array.from(data, (isDark, index) =>
    isDark ? `M${index % size} ${Math.floor(index / size)}h1v1h-1z` : '',
  );
  const fullSize = size + 2 * QUIET_ZONE_MODULES;
  return (
    <svg
      role="img"
      aria-label={label}
      viewBox={[-QUIET_ZONE_MODULES, -QUIET_ZONE_MODULES, fullSize, fullSize].join(' ')}
      shapeRendering="crispEdges"
      className="size-[38mm] shrink-0 print:size-[46mm]"
    >
      <path d={squares.join('')} />
    </svg>
  );
}

function Label({ asset }) {
  return (
    <li className="flex h-[60mm] break-inside-avoid items-center rounded-xl border border-dashed border-field-line pr-3 pl-1">
      <QrImage value={asset.qrValue} label={`QR code for ${asset.name}`} />
      <div className="min-w-0">
        <p className="line-clamp-4 text-base leading-5 font-bold">{asset.name}</p>
        <p className="mt-0.5 truncate text-xs text-secondary">{asset.siteName}</p>
        <p className="mt-2 text-xs font-medium text-secondary">PIN</p>
        <p className="text-[28px] leading-8 font-bold whitespace-nowrap">{formatPin(asset.pin)}</p>
        <p className="mt-2 flex items-center gap-1.5 text-xs font-medium">
          <BrandMark size={20} />
          Scan with Midrail
        </p>
      </div>
    </li>
  );
}

function LabelSheet({ assets }) {
  const canPrint = assets.length > 0 && assets.length <= MAX_LABEL_COUNT;
  return (
    <Page
      title="Labels"
      subtitle={`${formatCount(assets.length, 'label')}, eight to an A4 or Letter sheet.`}
      parentPath="/assets"
      actions={
        canPrint && (
          <Button variant="primary" icon={Printer} onClick={() => window.print()}>
            Print
          </Button>
        )
      }
    >
      <Card className="p-5 print:border-0 print:p-0">
        {canPrint ? (
          <ul className="grid grid-cols-2 gap-[3mm] not-print:xl:grid-cols-3">
            {assets.map((asset) => (
              <Label key={asset.id} asset={asset} />
            ))}
          </ul>
        ) : (
          <EmptyState
            icon={QrCode}
            title="Choose the assets to label"
            action={<Button to="/assets">Go to Assets</Button>}
          >
            Filter the list to between 1 and {formatInteger(MAX_LABEL_COUNT)} assets, then choose Print
            labels.
          </EmptyState>
        )}
      </Card>
    </Page>
  );
}

export default function LabelsPage() {
  const [filters] = useFilters();
  return (
    <QueryState query={useLists('assets')}>
      {({ assets }) => <LabelSheet assets={filterAssets(assets, filters)} />}
    </QueryState>
  );
}
