import ChevronIcon from '@mui/icons-material/ChevronRight';
import { Alert, Box, Card, CardActionArea, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { Link } from 'react-router-dom';
import ColumnGrid from '../components/ColumnGrid';
import QueryView from '../components/QueryView';
import { formatAttentionCount, useAttentionItems } from './useAttentionItems';

export default function AttentionCards(): ReactElement {
  return (
    <QueryView query={useAttentionItems()}>
      {items =>
        items.length === 0 ? (
          <Alert role="status">Nothing is waiting for you.</Alert>
        ) : (
          <ColumnGrid>
            {items.map(({ resource, label, count }) => (
              <Card key={label}>
                <CardActionArea
                  component={Link}
                  to={`/${resource}`}
                  sx={{ display: 'flex', height: '100%', p: 2.5 }}
                >
                  <Box flex={1} alignSelf="start">
                    <Typography variant="h4" component="p">
                      {formatAttentionCount(count)}
                    </Typography>
                    <Typography variant="body2" color="textSecondary">
                      {label}
                    </Typography>
                  </Box>
                  <ChevronIcon color="action" />
                </CardActionArea>
              </Card>
            ))}
          </ColumnGrid>
        )
      }
    </QueryView>
  );
}
