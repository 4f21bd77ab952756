import { Autocomplete, TextField } from '@mui/material';
import { holderRoutes, type HolderMatch } from '@orilla/contract/staff/holders';
import { useState, type ReactElement } from 'react';
import { required, useInput } from 'react-admin';
import { getErrorMessage } from '../api/getErrorMessage';
import { useRouteQuery } from '../api/useRouteQuery';

const MAX_OPTION_COUNT = 8;

interface HolderInputProps {
  source: string;
}

/** Searches the holders. Its value is the chosen holder's id. */
export default function HolderInput({
  source,
}: HolderInputProps): ReactElement {
  const { field, fieldState } = useInput({ source, validate: required() });
  const [searchText, setSearchText] = useState('');
  const { data, error, isFetching } = useRouteQuery(
    holderRoutes.searchHolders,
    { query: { q: searchText, limit: MAX_OPTION_COUNT } },
    { enabled: searchText !== '' },
  );
  const emptyText = searchText ? 'No holder matches' : 'Type to search';

  return (
    <Autocomplete<HolderMatch>
      options={data?.items ?? []}
      loading={isFetching}
      noOptionsText={error ? getErrorMessage(error) : emptyText}
      filterOptions={options => options}
      getOptionLabel={({ fullName, email }) => `${fullName} · ${email}`}
      isOptionEqualToValue={(option, value) => option.id === value.id}
      onChange={(_event, holder) => field.onChange(holder?.id ?? null)}
      renderInput={inputProps => (
        <TextField
          {...inputProps}
          label="Holder"
          error={fieldState.invalid}
          helperText={
            fieldState.invalid
              ? 'Choose a holder from the list'
              : 'Name, e-mail or phone'
          }
          onChange={event => setSearchText(event.target.value.trim())}
        />
      )}
    />
  );
}
