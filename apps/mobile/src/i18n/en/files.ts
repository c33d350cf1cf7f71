export const files = {
  pick: {
    camera: 'Camera',
    library: 'Photos',
    files: 'Files',
    any: 'Attach a photo or PDF',
    deniedReason: 'Without it, you can still attach a photo or PDF from Files.',
  },
  errors: {
    not_a_document: "This file isn't a PDF or a photo. Use a PDF, JPEG, PNG or WebP.",
    pdf_damaged: 'This PDF is damaged or incomplete. Download or scan it again.',
  },
};
