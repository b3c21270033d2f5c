export const roster = {
  errors: {
    jerseyRange: 'Enter a number from 0 to 99',
    jerseyTaken: '%{name} already has number %{number}',
    jerseyTakenInactive: '%{name} (inactive) already has number %{number}',
    anotherPlayer: 'Another player',
    nameTooLong: 'Use a name of up to %{max} characters',
  },
};
