import { BrandMark } from '../components/ui/BrandMark.jsx';

export function AuthLayout({ title, subtitle, children }) {
  return (
    <main className="grid min-h-dvh grid-cols-1 place-items-center bg-linear-to-b from-primary-tint to-field to-60% p-5">
      <title>{`${title} · Midrail`}</title>
      <div className="w-full max-w-md space-y-5 rounded-[20px] border bg-white p-6 sm:p-9">
        <div className="flex flex-col items-center text-center wrap-anywhere">
          <BrandMark size={56} />
          <h1 className="mt-4 text-2xl font-bold">{title}</h1>
          <p className="mt-1 text-secondary">{subtitle}</p>
        </div>
        {children}
      </div>
    </main>
  );
}
