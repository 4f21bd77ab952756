import RotateIcon from '@mui/icons-material/RotateRight';
import {
  Box,
  ButtonBase,
  Card,
  IconButton,
  Stack,
  Typography,
} from '@mui/material';
import { useState, type MouseEvent, type ReactElement } from 'react';
import EmptyState from './EmptyState';

const ZOOM_FACTOR = 3;

interface ImageViewerProps {
  label: string;
  path: string;
}

/** Zooms and rotates in place, because each request for an image is audited. */
export default function ImageViewer({
  label,
  path,
}: ImageViewerProps): ReactElement {
  const [isZoomed, setIsZoomed] = useState(false);
  const [zoomOrigin, setZoomOrigin] = useState('center');
  const [rotationDegrees, setRotationDegrees] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);
  const scale = isZoomed ? ZOOM_FACTOR : 1;
  const isSideways = rotationDegrees % 180 !== 0;

  function followPointer(event: MouseEvent): void {
    const { left, top } = event.currentTarget.getBoundingClientRect();
    setZoomOrigin(`${event.clientX - left}px ${event.clientY - top}px`);
  }

  return (
    <Card>
      <Stack direction="row" alignItems="center" py={1} pl={3} pr={1}>
        <Typography variant="h2" flexGrow={1}>
          {label}
        </Typography>
        <IconButton
          aria-label={`Rotate ${label}`}
          onClick={() => setRotationDegrees(rotationDegrees + 90)}
        >
          <RotateIcon fontSize="small" />
        </IconButton>
      </Stack>
      {hasFailed ? (
        <EmptyState message="The image didn’t load. Reload the page." />
      ) : (
        <ButtonBase
          focusRipple
          disableTouchRipple
          aria-label={`Zoom ${label}`}
          aria-pressed={isZoomed}
          onClick={() => setIsZoomed(!isZoomed)}
          onMouseMove={followPointer}
          sx={{
            display: 'block',
            width: '100%',
            height: 'max(320px, 36vh)',
            containerType: 'size',
            overflow: 'hidden',
            bgcolor: 'action.hover',
            cursor: isZoomed ? 'zoom-out' : 'zoom-in',
          }}
        >
          <Stack
            component="span"
            height="100%"
            alignItems="center"
            justifyContent="center"
            style={{ scale, transformOrigin: zoomOrigin }}
          >
            <Box
              component="img"
              src={path}
              alt={label}
              onError={() => setHasFailed(true)}
              sx={{
                flex: 'none',
                width: isSideways ? '100cqh' : '100cqw',
                height: isSideways ? '100cqw' : '100cqh',
                objectFit: 'contain',
                rotate: `${rotationDegrees}deg`,
              }}
            />
          </Stack>
        </ButtonBase>
      )}
    </Card>
  );
}
