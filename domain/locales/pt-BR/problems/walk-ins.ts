export const walkIns = {
  contact_name_needed: 'Informe o nome do cliente.',
  shop_not_approved: 'Sua loja poderá cadastrar reparos quando for aprovada.',
  daily_walk_in_limit: 'Sua loja já cadastrou os {{limit}} reparos do dia. $t(retry)',
  not_past_customer: 'Essa pessoa não é cliente da sua loja. Busque de novo.',
  not_their_record: 'Esse registro não é deste cliente na sua loja.',
  no_contact: 'A loja não pode mais alterar os dados deste cliente.',
  only_owner_erases: 'Só o proprietário da loja pode apagar um cliente.',
  entry_not_correctable:
    'Só é possível corrigir o aparelho e o defeito de um reparo de balcão que já deu entrada.',
  too_late_to_void:
    'Um cadastro só pode ser anulado até o serviço começar ou o cliente adicioná-lo à conta.',
  link_ended:
    'Este link não funciona mais. O reparo pode já estar em uma conta ou ter um novo link.',
  only_customers_claim:
    'Você entrou como empresa. Só uma conta de cliente pode adicionar um reparo.',
  claim_other_address:
    'A loja anotou outro e-mail para este reparo. Entre com ele ou peça à loja para corrigir.',
  claim_past_limit:
    'Você atingiu o limite de {{count}} reparos em aberto. Retire ou cancele um para adicionar este.',
} as const;
