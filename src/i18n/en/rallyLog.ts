export const rallyLog = {
  row: {
    number: 'Rally %{number}',
    rotation: 'Rot %{rotation}',
    served: {player: '#%{jersey} served', us: 'We served', them: 'They served'},
    pointTo: {us: 'Us', them: 'Them', nobody: 'No point'},
  },
};
