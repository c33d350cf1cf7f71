import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';

interface PageProps {
  title: string;
  tools?: ReactNode;
  children: ReactNode;
}

export function Page({ title, tools, children }: PageProps): ReactElement {
  const heading = useRef<HTMLHeadingElement>(null);
  // A new page takes the focus, as after a full load, so that Tab goes on from its top.
  useEffect(() => heading.current?.focus(), []);

  return (
    <>
      <div className="row spread">
        <h1 ref={heading} tabIndex={-1}>
          {title}
        </h1>
        <div className="row">{tools}</div>
      </div>
      {children}
    </>
  );
}
