/** The props of a Badge, by a photo's upload state. */
export const UPLOAD_BADGES = {
  uploaded: { tone: 'success', icon: 'cloud-check-outline', label: 'Uploaded' },
  pending: { tone: 'warning', icon: 'cloud-upload-outline', label: 'Not uploaded' },
  failed: { tone: 'error', icon: 'alert-circle-outline', label: 'Upload failed' },
};
