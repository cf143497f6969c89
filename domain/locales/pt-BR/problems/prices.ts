export const prices = {
  minutes_range: 'Use de 1 a {{count}} minutos inteiros.',
  model_unreadable:
    'O modelo precisa ter uma letra ou um número. Deixe em branco para qualquer modelo.',
  price_limit: 'A tabela de preços tem no máximo {{count}} linhas.',
  price_repeated: 'A tabela já tem um preço para este aparelho, serviço e modelo.',
  price_change_format:
    'Informe “from”, “to” ou ambos, para um só tipo de aparelho, serviço e modelo.',
  price_currency_changed: 'A moeda da loja agora é {{currency}}. Revise os preços antes.',
  price_file_type: 'Envie o arquivo como text/csv.',
  price_file_binary:
    'Esse arquivo não é CSV. No seu editor de planilhas, salve ou exporte como CSV.',
  price_file_empty: 'Esse arquivo não tem preços.',
  price_file_long: 'Um arquivo de preços tem no máximo {{count}} linhas.',
  price_file_line: 'A linha {{line}} precisa ser revista, então nada foi importado.',
  price_file_headings:
    'Coloque uma linha de cabeçalho acima dos preços: Tipo, Serviço, Modelo, Preço, Minutos.',
  price_file_heading_twice:
    'As colunas “{{first}}” e “{{second}}” significam o mesmo. Deixe só uma.',
  price_file_quote: 'Há aspas que abrem aqui e não fecham.',
  price_file_cells:
    'Esta linha tem mais células que o cabeçalho. Coloque entre aspas os valores com vírgula.',
  price_file_kind: '“{{value}}” não é um tipo de aparelho. Use um nome como Celular ou Notebook.',
  price_file_service: '“{{value}}” não é um serviço. Use um nome como Tela ou Bateria.',
  price_file_blank: 'A célula da coluna “{{heading}}” está vazia.',
  price_file_currency: '“{{value}}” não está em {{currency}}, a moeda da loja.',
  price_file_time: '“{{value}}” não é uma duração. Use minutos, como 45.',
  price_file_repeat: 'A linha {{line}} já tem o preço deste aparelho, serviço e modelo.',
} as const;
