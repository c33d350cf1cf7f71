import { MEDIA_LINK_LIFE, mediaApi } from '@railside/domain/media';
import type { Certificate } from '@railside/domain/providers';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { request } from '../api/client.ts';
import { Problem } from './Problem.tsx';

function CertificateLink({ mediaKey, label }: { mediaKey: string; label: string }): ReactElement {
  const link = useQuery({
    queryKey: ['certificate', mediaKey],
    queryFn: () => request(mediaApi.link, { params: { key: mediaKey }, query: {} }),
    refetchInterval: MEDIA_LINK_LIFE / 2,
  });
  return (
    <div>
      <a href={link.data?.url} target="_blank" rel="noreferrer">
        {label}
      </a>
      <Problem error={link.error} attempt="load" />
    </div>
  );
}

export function Certificates({ certificates }: { certificates: Certificate[] }): ReactElement {
  if (certificates.length === 0) return <span className="quiet">None attached</span>;
  return (
    <div className="row">
      {certificates.map(({ key, name }, index) => (
        <CertificateLink key={key} mediaKey={key} label={name || `Certificate ${index + 1}`} />
      ))}
    </div>
  );
}
