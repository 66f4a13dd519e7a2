import { ListRow, RowGroup, Text, type IconName, type Option } from '../../common';

interface MatchListProps<Match> {
  matches: Match[];
  icon: IconName;
  toOption: (match: Match) => Option;
  onChoose: (match: Match) => void;
}

/** The records that a typed plate or driver may be. One tap takes one. */
export function MatchList<Match extends { blockedReason: string | null }>(props: MatchListProps<Match>) {
  const { matches, icon, toOption, onChoose } = props;
  return (
    <RowGroup testID="matches">
      {matches.map((match) => {
        const { value, label, detail, tone } = toOption(match);
        return (
          <ListRow
            key={value}
            icon={match.blockedReason ? 'cancel' : icon}
            tone={tone}
            title={label}
            subtitle={detail}
            onPress={() => onChoose(match)}
            testID={`match-${value}`}
          >
            {!!match.blockedReason && (
              <Text variant="label" color="nok">
                {match.blockedReason}
              </Text>
            )}
          </ListRow>
        );
      })}
    </RowGroup>
  );
}
